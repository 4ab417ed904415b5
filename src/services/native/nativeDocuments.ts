import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentService } from '../../types/deviceServices.ts';
import { getStoredFile } from './nativeFileStore.ts';

const MARGIN_POINTS = 42;

// The default page is US Letter. Only iOS reads `margins`; Android follows the document's @page rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
};

export const nativeDocuments: DocumentService = {
  shareFile: (path, mimeType) => shareAsync(getStoredFile(path).uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf(html, fileName) {
    // Without textZoom, Android's WebView scales the document's text by the system font size.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: 100 });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
