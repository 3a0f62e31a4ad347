import type { Position } from '../../position';

export type SummaryLevel = 'urgent' | 'caution' | 'info';

/** Each kind of item with its level, from most to least serious. */
export const SUMMARY_ITEM_LEVELS = {
  severe_finding: 'urgent',
  standing_warning: 'urgent',
  worn_out_tread: 'urgent',
  checklist_damage: 'urgent',
  temporary_spare: 'caution',
  size_mismatch: 'caution',
  checklist_pressure: 'caution',
  replacement_age: 'caution',
  low_tread: 'caution',
  moderate_finding: 'caution',
  inspection_age: 'caution',
  load_speed_mismatch: 'caution',
  checklist_spare: 'caution',
  identity_question: 'info',
  inconclusive_result: 'info',
  stale_result: 'info',
  brand_mismatch: 'info',
  minor_finding: 'info',
} as const satisfies Record<string, SummaryLevel>;
export type SummaryItemKind = keyof typeof SUMMARY_ITEM_LEVELS;

/** All text is written for the driver. */
export interface SummaryItemContent {
  kind: SummaryItemKind;
  /** Where the tyres concerned are fitted now; empty for the spare. */
  positions: Position[];
  title: string;
  detail: string;
  /** Null if the item needs no action. */
  nextStep: string | null;
  /** The inspection that the item comes from. */
  inspectionId?: string;
}

export interface SummaryItem extends SummaryItemContent {
  level: SummaryLevel;
  /** Names `positions`, such as `Front pair` or `Spare`. */
  subject: string;
}
