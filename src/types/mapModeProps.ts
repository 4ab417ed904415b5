export interface MapModeProps {
  propertyId: string;
  /** The record that was selected, or named by the route, when the mode began. It may be of any entity. */
  recordId?: string;
  /** Returns to browsing, with the sheet of the compartment or damage record `selectedRecordId` open. */
  onExit: (selectedRecordId?: string) => void;
}
