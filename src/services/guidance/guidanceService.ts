import type { RouteLine } from '@/domain/apiTypes';
import { buildCues, type Cue } from '@/domain/guidance/cues';
import { buildInstruction } from '@/domain/guidance/instruction';
import type { LocationFix } from '@/domain/locationFix';
import { buildRouteIndex, type RouteIndex } from '@/domain/routeIndex';
import { advanceRouteProgress } from '@/domain/routeProgress';
import { useAccountStore } from '@/store/account.store';
import { useGuidanceStore } from '@/store/guidance.store';
import { usePreferencesStore } from '@/store/preferences.store';
import { logError } from '@/utils/logError';
import type { UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import type { RecorderService } from '../recorder/recorderService';
import * as storage from './guidanceStorage';
import { buildPrompt, buildSpeech, isNewPrompt, type Prompt } from './prompts';

interface FollowedRoute {
  userId: string;
  route: RouteLine;
  routeIndex: RouteIndex;
  cues: Cue[];
  checkpoint: storage.GuidanceCheckpoint;
}

/** Follows one route from the location stream, without the network, and speaks its prompts. */
export class GuidanceService implements UserScopedService {
  private userId: string | null = null;
  private followed: FollowedRoute | null = null;

  constructor(
    private readonly core: CoreServices,
    recorder: RecorderService,
  ) {
    core.locationStream.addConsumer({
      needsFixes: () => this.followed !== null,
      handleFixes: (fixes) => this.handleFixes(fixes),
    });
    recorder.addStopListener(() => this.stopGuidance());
  }

  async activate(userId: string): Promise<void> {
    this.userId = userId;
    const stored = await storage.restoreGuidance(this.core.database, userId);
    if (stored) this.setRoute(userId, stored.route, stored.checkpoint);
  }

  deactivate(): Promise<void> {
    this.userId = null;
    return this.stopGuidance();
  }

  isFollowing(route: RouteLine): boolean {
    return JSON.stringify(this.followed?.route.geometry) === JSON.stringify(route.geometry);
  }

  /** Keeps the progress if the same line is already being followed and is not finished. */
  async followRoute(route: RouteLine): Promise<void> {
    const { userId, followed } = this;
    if (!userId) throw new Error('followRoute was called without an active user');
    if (this.isFollowing(route) && !followed?.checkpoint.progress.hasFinished) return;
    this.setRoute(userId, route, storage.initialCheckpoint);
    await storage.writeGuidedRoute(this.core.database, userId, route);
  }

  async stopGuidance(): Promise<void> {
    if (!this.followed) return;
    const { userId } = this.followed;
    this.followed = null;
    useGuidanceStore.setState({ guidance: null });
    this.core.locationStream.synchronize().catch(logError('stop location updates'));
    await storage.deleteGuidedRoute(this.core.database, userId);
  }

  private setRoute(userId: string, route: RouteLine, checkpoint: storage.GuidanceCheckpoint): void {
    const routeIndex = buildRouteIndex(route.geometry);
    this.followed = { userId, route, routeIndex, cues: buildCues(routeIndex, route.maneuvers), checkpoint };
    useGuidanceStore.setState({ guidance: { route, fix: null, instruction: null, remainingFraction: 1 } });
    this.core.locationStream.synchronize().catch(logError('start location updates'));
  }

  private async handleFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (!this.followed) return;
    const { userId, route, routeIndex, cues, checkpoint } = this.followed;
    const progress = fixes.reduce(
      (previous, fix) => advanceRouteProgress(routeIndex, previous, fix),
      checkpoint.progress,
    );
    const latestFix = fixes[fixes.length - 1];
    // A stopped car reports no heading, but still points the way it did.
    const headingDeg = latestFix.headingDeg ?? useGuidanceStore.getState().guidance?.fix?.headingDeg ?? null;
    const fix = { ...latestFix, headingDeg };
    const instruction = buildInstruction(routeIndex, cues, progress, fix);
    const remainingFraction = progress.hasFinished ? 0 : 1 - progress.routeProgressM / routeIndex.lengthM;
    useGuidanceStore.setState({ guidance: { route, fix, instruction, remainingFraction } });

    const prompt = buildPrompt(instruction, fix.speedMps ?? 0, useAccountStore.getState().user?.unit ?? 'km');
    const isNew = isNewPrompt(prompt, checkpoint.lastPrompt);
    if (isNew) this.speakPrompt(prompt, checkpoint.lastPrompt);
    this.followed.checkpoint = { progress, lastPrompt: isNew ? prompt : checkpoint.lastPrompt };
    await storage.writeCheckpoint(this.core.database, userId, this.followed.checkpoint);
  }

  private speakPrompt(prompt: Prompt, lastPrompt: Prompt | null): void {
    const text = buildSpeech(prompt, lastPrompt);
    if (text === '' || usePreferencesStore.getState().isGuidanceMuted) return;
    if (prompt.isUrgent) this.core.device.speech.speakImmediately(text);
    else this.core.device.speech.speak(text);
  }
}
