import { ActionEditorScreen } from '../../screens/actions/ActionEditorScreen.tsx';
import { ActionListScreen } from '../../screens/actions/ActionList.tsx';
import { CompartmentEditorScreen } from '../../screens/compartments/CompartmentEditorScreen.tsx';
import { CompartmentListScreen } from '../../screens/compartments/CompartmentListScreen.tsx';
import { HarvestListScreen } from '../../screens/harvest/HarvestList.tsx';
import { ForestPlanScreen } from '../../screens/outlook/OutlookView.tsx';
import { RecommendationsScreen } from '../../screens/outlook/RecommendationsScreen.tsx';
import { PriceListScreen } from '../../screens/proposals/PriceListScreen.tsx';
import { ProposalActionsScreen } from '../../screens/proposals/ProposalActionsScreen.tsx';
import { ProposalListScreen } from '../../screens/proposals/ProposalList.tsx';
import { ProposalScreen } from '../../screens/proposals/ProposalScreen.tsx';
import { ProposalTermsScreen } from '../../screens/proposals/ProposalTermsScreen.tsx';
import { SettlementScreen } from '../../screens/proposals/SettlementScreen.tsx';
import { SignatureScreen } from '../../screens/proposals/SignatureScreen.tsx';
import type { RouteTable } from '../types.ts';

export const planRoutes: RouteTable = {
  CompartmentList: { component: CompartmentListScreen },
  CompartmentEditor: { component: CompartmentEditorScreen },
  HarvestList: { component: HarvestListScreen },
  ActionList: { component: ActionListScreen },
  ActionEditor: { component: ActionEditorScreen },
  Recommendations: { component: RecommendationsScreen },
  ForestPlan: { component: ForestPlanScreen },
  ProposalList: { component: ProposalListScreen },
  Proposal: { component: ProposalScreen },
  ProposalActions: { component: ProposalActionsScreen },
  ProposalTerms: { component: ProposalTermsScreen },
  Settlement: { component: SettlementScreen },
  PriceList: { component: PriceListScreen },
  // On iOS a rightward pen stroke would otherwise start the back gesture.
  ProposalSignature: { component: SignatureScreen, gestureEnabled: false },
};
