export interface MeetTables {}
