/** The user cancels, unless a test has called `setNextDocument`. */
export class FakeDocumentPicker {
  setNextDocument(name, content, mimeType = "application/octet-stream") {
    const bytes = Uint8Array.from(Buffer.from(content));
    this.nextDocument = {
      name,
      mimeType,
      sizeBytes: bytes.length,
      formPart: { uri: `file:///cache/${name}`, name, type: mimeType },
      readBytes: async () => bytes,
    };
  }

  async pickDocument() {
    return this.nextDocument;
  }
}

export class FakeFileSharing {
  sharedFiles = [];

  async shareFile(file) {
    this.sharedFiles.push(file);
  }
}

export class FakePrinter {
  printedDocuments = [];

  async printHtml(html) {
    this.printedDocuments.push(html);
  }
}
