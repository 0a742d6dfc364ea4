export function createMockFileSharing() {
  const sharedFiles: { fileName: string; text: string }[] = [];
  return {
    sharedFiles,
    deleteFiles: jest.fn(),
    createJsonFile(fileName: string) {
      let text = '';
      return {
        appendText: (part: string) => void (text += part),
        shareFile: async () => void sharedFiles.push({ fileName, text }),
      };
    },
  };
}
