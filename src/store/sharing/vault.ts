import type { DeleteAccess } from '@/core/interfaces/relay';
import type { KeyValueStore } from '@/core/interfaces/storage';
import { credentialsSchema, deleteTokenOf, type Credentials } from '@/core/sharing/keys';

/** Sharing's part of the secure store. A delete token outlives its code, until it has been used. */
export interface Vault {
  saveCredentials(credentials: Credentials): Promise<void>;
  /** Null when they are lost or cannot be read. */
  credentials(lookupId: string): Promise<Credentials | null>;
  dropCredentials(lookupId: string): Promise<void>;
  saveDeleteAccess(access: DeleteAccess): Promise<void>;
  deleteAccess(lookupId: string): Promise<DeleteAccess | null>;
  dropDeleteAccess(lookupId: string): Promise<void>;
}

const credentialsKey = (lookupId: string): string => `sharing.credentials.${lookupId}`;
const deleteTokenKey = (lookupId: string): string => `sharing.delete-token.${lookupId}`;

export function createVault(secrets: KeyValueStore): Vault {
  const saveDeleteAccess: Vault['saveDeleteAccess'] = ({ lookupId, deleteToken }) =>
    secrets.set(deleteTokenKey(lookupId), deleteToken);
  // A secret that stays behind belongs to a dead code, and opens nothing.
  const drop = (key: string): Promise<void> => secrets.remove(key).catch(() => undefined);

  return {
    async saveCredentials(credentials) {
      const { lookupId, writeToken } = credentials;
      await saveDeleteAccess({ lookupId, deleteToken: deleteTokenOf(writeToken) });
      await secrets.set(credentialsKey(lookupId), JSON.stringify(credentials));
    },
    credentials: (lookupId) =>
      secrets
        .get(credentialsKey(lookupId))
        .then((stored) => (stored ? credentialsSchema.parse(JSON.parse(stored)) : null))
        .catch(() => null),
    dropCredentials: (lookupId) => drop(credentialsKey(lookupId)),
    saveDeleteAccess,
    async deleteAccess(lookupId) {
      const deleteToken = await secrets.get(deleteTokenKey(lookupId));
      return deleteToken ? { lookupId, deleteToken } : null;
    },
    dropDeleteAccess: (lookupId) => drop(deleteTokenKey(lookupId)),
  };
}
