export interface PlanListProps {
  /** Undefined lists the records of all properties. */
  propertyId?: string;
}
