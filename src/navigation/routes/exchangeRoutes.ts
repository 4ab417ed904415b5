import { ExportScreen } from '../../screens/exchange/ExportScreen.tsx';
import { ImportScreen } from '../../screens/exchange/ImportScreen.tsx';
import type { RouteTable } from '../types.ts';

export const exchangeRoutes: RouteTable = {
  Import: { component: ImportScreen },
  Export: { component: ExportScreen },
};
