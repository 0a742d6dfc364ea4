import { serveFunctions } from './serve-functions';

const { chatTimeouts, ...options } = JSON.parse(process.argv[2]);
const { dependencies } = await serveFunctions(options);
dependencies.chatTimeouts = chatTimeouts;

process.on('message', () => process.send(process.resourceUsage().maxRSS / 1024));
process.on('disconnect', () => process.exit());
process.send(dependencies.functionsBaseUrl);
