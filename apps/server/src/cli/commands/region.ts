import { Command } from 'commander';

export const regionCommand = new Command('region');
