import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { AndroidConfig } from 'expo/config-plugins';

/** Reads the output of `expo prebuild` in `directory`. */
export function openGeneratedProject(directory: string) {
  const resolvePath = (filePath: string) => path.join(directory, filePath);
  const readText = (filePath: string) => readFileSync(resolvePath(filePath), 'utf8');

  function readTarget(name: string) {
    const project = XcodeProject.open(resolvePath('ios/Tabayyun.xcodeproj/project.pbxproj'));
    const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
    const configuration = target.getDefaultConfiguration();
    return {
      buildSettings: configuration.props.buildSettings,
      infoPlist: configuration.getInfoPlist(),
      embeddedProducts: target.props.buildPhases
        .filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
        .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path)),
    };
  }

  return {
    readText,
    readTarget,
    readInfoPlist: () => readTarget('Tabayyun').infoPlist,
    readEntitlements: () => readText('ios/Tabayyun/Tabayyun.entitlements'),
    async readAndroidManifest() {
      const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
      return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
    },
    listSwiftFiles: (subdirectory: string) =>
      readdirSync(resolvePath(subdirectory), { recursive: true, encoding: 'utf8' })
        .filter((fileName) => fileName.endsWith('.swift'))
        .map((fileName) => path.join(subdirectory, fileName)),
  };
}
