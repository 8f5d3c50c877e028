/**
 * Postgres's defaults suit reports on spinning disks. Our queries look up a few rows that are in memory,
 * and with the defaults some of them read a whole table instead, or are compiled for longer than they run.
 */
export const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off';
