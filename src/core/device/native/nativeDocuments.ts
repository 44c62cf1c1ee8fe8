import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import type { DocumentService } from '../services';

/** Workbooks are selectable so that the app can explain how to save one as CSV. */
const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xls, types.xlsx].flat();

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const nativeDocuments: DocumentService = {
  async pickSpreadsheet() {
    const [file] = await pick({ type: SPREADSHEET_TYPES }).catch(ignoreCancellation);
    if (!file) {
      return null;
    }
    // Android returns a content:// URI, which the file system module cannot read.
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'import.csv' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = decodeURI(copy.localUri);
    return {
      name: file.name ?? 'Spreadsheet',
      byteCount: (await stat(path)).size,
      readText: () => readFile(path, 'utf8'),
    };
  },

  async saveCsv(fileName, text) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    const [savedFile] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName,
      mimeType: 'text/csv',
      copy: true,
    })
      .catch(ignoreCancellation)
      .finally(() => unlink(path));
    if (savedFile?.error) {
      throw new Error(`saveDocuments failed: ${savedFile.error}`);
    }
    return savedFile !== undefined;
  },

  async openPdf({ url, headers, fileName }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    await mkdir(DOWNLOAD_DIRECTORY);
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: path, headers }).promise;
    if (statusCode !== 200) {
      throw new Error(`PDF download failed with status ${statusCode}`);
    }
    await viewDocument({ uri: encodeURI(`file://${path}`), mimeType: 'application/pdf' });
  },

  async deleteDownloads() {
    if (await exists(DOWNLOAD_DIRECTORY)) {
      await unlink(DOWNLOAD_DIRECTORY);
    }
  },
};
