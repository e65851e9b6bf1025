import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { errorMessage } from '@/language';
import type { Page } from '@/model/page';
import type { PageSource } from '@/model/ports/engine';
import { useToast } from '@/ui';
import { rememberPassword } from '@/vault/documents';
import { pageSource } from '@/vault/pageFiles';
import { perVault } from '@/vault/perVault';
import type { OpenVault } from '@/vault/types';
import { useVault } from '../shared/vaultContext';

export interface TypedPassword {
  password: string;
  remember: boolean;
}

export interface ViewedFile extends Pick<Page, 'kind' | 'sizeBytes'> {
  source: PageSource;
  /** The last password tried. */
  typed?: TypedPassword;
  tryPassword?(typed: TypedPassword): void;
  /** Called once a PDF has opened, which proves its password. */
  onOpen?(): void;
}

export interface OwnedPage {
  documentId: string;
  page: Page;
}

/** By page id. Detail and Share both read them, so a password is typed once. */
const typedPasswordsOf = perVault(() => createStore<Record<string, TypedPassword>>(() => ({})));

export function forgetTypedPasswords(vault: OpenVault): void {
  typedPasswordsOf(vault).setState({}, true);
}

export function useViewedFiles(pages: readonly OwnedPage[]): ViewedFile[] {
  const vault = useVault();
  const toast = useToast();
  const store = typedPasswordsOf(vault);
  const typedPasswords = useStore(store);

  return useMemo(
    () =>
      pages.map(({ documentId, page }): ViewedFile => {
        const typed = typedPasswords[page.id];
        return {
          kind: page.kind,
          sizeBytes: page.sizeBytes,
          source: pageSource(vault, { ...page, password: typed?.password ?? page.password }),
          typed,
          tryPassword: (attempt) => store.setState({ [page.id]: attempt }),
          onOpen() {
            if (!typed?.remember || typed.password === page.password) return;
            rememberPassword(vault, documentId, page.id, typed.password).catch((error: unknown) =>
              toast(errorMessage(error)),
            );
          },
        };
      }),
    [vault, toast, store, typedPasswords, pages],
  );
}
