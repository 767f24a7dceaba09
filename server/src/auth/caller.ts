/** The signed-in employee and device behind a request. */
export interface Caller {
  employeeId: string;
  deviceId: string;
}
