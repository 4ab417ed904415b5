export { findCanopyLoss } from './findCanopyLoss.ts';
export { writeFlightCanopy } from './writeFlightCanopy.ts';
