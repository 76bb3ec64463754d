/** A file being written to the app's cache. */
export interface OutputFile {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Closes and deletes it. */
  discard(): Promise<void>;
  /** Opens the share sheet for the closed file. */
  share(mimeType: string): Promise<void>;
}

export interface FileReader {
  /** The next chunk, which is empty at the end of the file. */
  read(): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** A file that the attendant chose. It can be read more than once. */
export interface InputFile {
  size: number;
  open(): Promise<FileReader>;
  /** Deletes the picker's copy, never the original. */
  release(): Promise<void>;
}

export interface Files {
  create(name: string): Promise<OutputFile>;
  /** Null when the attendant backs out. */
  pick(): Promise<InputFile | null>;
  clearExports(): Promise<void>;
}

/** Writes a whole file or, on an error or a cancel, leaves none behind. */
export async function writeFile(
  files: Files,
  name: string,
  fill: (file: OutputFile) => Promise<void>,
): Promise<OutputFile> {
  const file = await files.create(name);
  try {
    await fill(file);
    await file.close();
    return file;
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}
