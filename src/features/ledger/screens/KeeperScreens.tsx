import type { ReactNode } from 'react';
import { AttachReceipt } from '@/features/receipts/components/AttachReceipt';
import { EntryActions } from '../components/EntryActions';
import type { Editing } from '../components/LineDetail';
import { EntryScreen } from './EntryScreen';
import { LedgerScreen } from './LedgerScreen';

const EDITING: Editing = { Actions: EntryActions, AttachReceipt };

export const KeeperLedgerScreen = (): ReactNode => <LedgerScreen editing={EDITING} />;

export const KeeperEntryScreen = (): ReactNode => <EntryScreen editing={EDITING} />;
