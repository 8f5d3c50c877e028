// Runs a command with the project's Node and packages, setting them up first.
import { handOver } from './setup/hand-over.js';
import { ensureNode } from './setup/node.js';
import { ensurePackages } from './setup/project.js';

const [program, ...args] = process.argv.slice(2);
ensureNode();
ensurePackages();
handOver(program, args);
