import type { ReactNode } from 'react';
import { EntryActions } from '../components/EntryActions';
import type { Editing } from '../components/LineDetail';
import { EntryScreen } from './EntryScreen';
import { LedgerScreen } from './LedgerScreen';

const EDITING: Editing = { Actions: EntryActions };

export const KeeperLedgerScreen = (): ReactNode => <LedgerScreen editing={EDITING} />;

export const KeeperEntryScreen = (): ReactNode => <EntryScreen editing={EDITING} />;
