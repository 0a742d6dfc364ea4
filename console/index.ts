import { createConsoleAuth, renderConsole } from './render-console';

renderConsole(createConsoleAuth());
