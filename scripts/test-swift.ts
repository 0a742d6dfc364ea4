/** Tests the Foundation-only package, and checks the syntax of the Swift that needs Apple's SDK. */
import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

const PACKAGE_DIRECTORY = 'modules/companion/ios/CompanionKit';
const BUILD_DIRECTORY = path.resolve('.local/swift-build');

function runSwiftTool(command: string, commandArguments: string[]): void {
  const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) {
    throw new Error(`Missing prerequisite: ${command} 6 on PATH. See README.md.`, { cause: error });
  }
  if (status !== 0) process.exit(status ?? 1);
}

function listSwiftFiles(): string[] {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', '*.swift'];
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).trim().split('\n');
}

const swiftFiles = listSwiftFiles();
// One call per file, because swiftc rejects two inputs with the same name.
swiftFiles.forEach((filePath) => runSwiftTool('swiftc', ['-parse', filePath]));
console.log(`Parsed ${swiftFiles.length} Swift files`);

runSwiftTool('swift', [
  'test',
  '--disable-swift-testing',
  '--package-path',
  PACKAGE_DIRECTORY,
  '--scratch-path',
  BUILD_DIRECTORY,
]);
