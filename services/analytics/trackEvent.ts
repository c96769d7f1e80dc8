import type { UsageEventName } from '@/domain/account/usageEvents';
import type { AppDependencies } from '../dependencies';
import { runInBackground } from '../runInBackground';
import { getSettings } from '../settings';

async function sendEventIfAllowed(dependencies: AppDependencies, name: UsageEventName): Promise<void> {
  const { analyticsOn } = getSettings(dependencies);
  if (analyticsOn) await dependencies.usageClient?.sendEvent({ name, analyticsOn });
}

/** Returns at once and never throws. An undelivered event is dropped, so no queue outlives switching statistics off. */
export function trackEvent(dependencies: AppDependencies, name: UsageEventName): void {
  runInBackground(dependencies, sendEventIfAllowed(dependencies, name));
}
