import { ActionEditorScreen } from '../../screens/actions/ActionEditorScreen.tsx';
import { ActionListScreen } from '../../screens/actions/ActionList.tsx';
import { CompartmentEditorScreen } from '../../screens/compartments/CompartmentEditorScreen.tsx';
import { CompartmentListScreen } from '../../screens/compartments/CompartmentListScreen.tsx';
import { HarvestListScreen } from '../../screens/harvest/HarvestList.tsx';
import { ProposalActionsScreen } from '../../screens/proposals/ProposalActionsScreen.tsx';
import { ProposalListScreen } from '../../screens/proposals/ProposalList.tsx';
import { ProposalScreen } from '../../screens/proposals/ProposalScreen.tsx';
import { SignatureScreen } from '../../screens/proposals/SignatureScreen.tsx';
import type { RouteTable } from '../types.ts';

export const planRoutes: RouteTable = {
  CompartmentList: { component: CompartmentListScreen, title: 'Compartments' },
  CompartmentEditor: { component: CompartmentEditorScreen, title: 'Edit compartment' },
  HarvestList: { component: HarvestListScreen, title: 'Harvest-ready' },
  ActionList: { component: ActionListScreen, title: 'Actions' },
  ActionEditor: { component: ActionEditorScreen, title: 'Action' },
  ProposalList: { component: ProposalListScreen, title: 'Proposals' },
  Proposal: { component: ProposalScreen, title: 'Proposal' },
  ProposalActions: { component: ProposalActionsScreen, title: 'Choose actions' },
  // On iOS a rightward pen stroke would otherwise start the back gesture.
  ProposalSignature: { component: SignatureScreen, title: 'Owner’s signature', gestureEnabled: false },
};
