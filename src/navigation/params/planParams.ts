export type PlanParams = {
  CompartmentList: { propertyId: string };
  CompartmentEditor: { propertyId: string; compartmentId: string };
  HarvestList: { propertyId: string; isThinningDue?: boolean };
  ActionList: { propertyId: string };
  ActionEditor: {
    propertyId: string;
    actionId?: string;
    compartmentIds?: string[];
    salvageDamageId?: string;
    isForProposal?: boolean;
  };
  ProposalList: { propertyId: string };
  Proposal: { propertyId: string; proposalId: string };
  ProposalActions: { propertyId: string; proposalId?: string };
  ProposalSignature: { propertyId: string; proposalId: string };
};
