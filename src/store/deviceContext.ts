import { useState } from 'react';
import { useStore } from 'zustand';
import type { DeviceServices } from '@/core/interfaces/services';
import { localDay } from '@/core/logic/days';
import type { Day } from '@/core/models/primitives';
import type { PreferencesState, PreferencesStore } from './preferencesStore';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<DeviceServices>('the device services');

const [PreferencesContext, usePreferencesStore] = requiredContext<PreferencesStore>('preferences');
export { PreferencesContext };

export function usePreferences<Part>(select: (state: PreferencesState) => Part): Part {
  return useStore(usePreferencesStore(), select);
}

export function useToday(): Day {
  return localDay(useDevice().now());
}

/** An id made when a form opens, so that a retry or a double tap saves once. */
export function useNewId(): string {
  const { newId } = useDevice();
  return useState(() => newId())[0];
}
