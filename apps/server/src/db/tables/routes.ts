export interface RouteTables {}
