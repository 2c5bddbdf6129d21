import Joi from 'joi';
import { calendarDateSchema, uuidSchema } from '../validation';
import {
  MAX_DIRTY_ROW_IDS_PER_TABLE,
  MAX_MUTATIONS_PER_PUSH,
  type PullRequest,
  type PushRequest,
} from './syncApi';
import { SYNCED_TABLES } from './syncedRows';

const MAX_ROW_ID_LENGTH = 2500;

export const pushRequestSchema = Joi.object<PushRequest>({
  mutations: Joi.array()
    .items(Joi.object({ id: uuidSchema.required() }).unknown())
    .max(MAX_MUTATIONS_PER_PUSH)
    .required(),
});

const rowIdSchema = Joi.string().max(MAX_ROW_ID_LENGTH).allow('');

export const pullRequestSchema = Joi.object<PullRequest>({
  cursor: Joi.object({
    syncEpoch: uuidSchema.required(),
    syncVersion: Joi.number().integer().min(0).required(),
    rowId: rowIdSchema.allow(null).required(),
  })
    .allow(null)
    .required(),
  dirtyRowIds: Joi.object()
    .pattern(
      Joi.valid(...SYNCED_TABLES),
      Joi.array().items(rowIdSchema).max(MAX_DIRTY_ROW_IDS_PER_TABLE),
    )
    .required(),
  isAccountDirty: Joi.boolean().required(),
  exchangeRatesDate: calendarDateSchema.allow(null).required(),
});
