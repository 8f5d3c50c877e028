import { blockDriver, listBlocks, unblockDriver } from '@car-meet-map/contract/blocks';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { block, blocksOf, unblock } from './blocks.ts';

export function blocksFeature(context: Context): Feature {
  return {
    endpoints: [
      handle(listBlocks, ({ caller, query }) => blocksOf(context.db, caller.userId, query)),

      handle(blockDriver, ({ caller, params, write }) =>
        write((tx) => block(context, tx, caller.userId, params.userId)),
      ),

      handle(unblockDriver, ({ caller, params, write }) =>
        write((tx) => unblock(context, tx, caller.userId, params.userId)),
      ),
    ],
  };
}
