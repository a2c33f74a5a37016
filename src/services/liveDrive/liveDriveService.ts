import { onlineManager } from '@tanstack/react-query';
import type { Event, LiveDrive } from '@/domain/apiTypes';
import { buildDrivePlan, type DrivePlan } from '@/domain/liveDrive/drivePlan';
import { createParticipation, type Participation } from '@/domain/liveDrive/participation';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { describeErrorCode } from '@/utils/errorMessages';
import { logError } from '@/utils/logError';
import { getCurrentUser } from '../api/account';
import { buildLiveSocketUrl } from '../api/liveDrives';
import { invalidateResources } from '../api/queryClient';
import type { SignOutReason, UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import type { EventSyncService } from '../eventSync/eventSyncService';
import { showFailureToast, showSuccessToast } from '../feedback';
import type { GuidanceService } from '../guidance/guidanceService';
import type { RecorderService } from '../recorder/recorderService';
import { LeaveReporter } from './leaveReporter';
import { LiveDriveClient } from './liveDriveClient';
import { ParticipationStorage } from './participationStorage';

const TIMER_INTERVAL_MS = 1000;

type ReleaseReason = 'userLeft' | 'driveEnded' | 'refused';

/** Connects the user's one live drive to the location stream, the store, storage, speech and guidance. */
export class LiveDriveService implements UserScopedService {
  private userId: string | null = null;
  private client: LiveDriveClient | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;
  private removeNetworkListener: (() => void) | undefined;
  private readonly storage: ParticipationStorage;
  private readonly leaveReporter: LeaveReporter;

  constructor(
    private readonly core: CoreServices,
    private readonly guidance: GuidanceService,
    private readonly eventSync: EventSyncService,
  ) {
    this.storage = new ParticipationStorage(core.database);
    this.leaveReporter = new LeaveReporter(core.api, this.storage);
    core.locationStream.addConsumer({
      needsFixes: () => this.client !== null,
      handleFixes: (fixes) => this.client?.handleFixes(fixes),
    });
  }

  async activate(userId: string): Promise<void> {
    this.userId = userId;
    await this.storage.createTables();
    this.leaveReporter.setUser(userId);
    this.removeNetworkListener = onlineManager.subscribe((isOnline) => {
      this.client?.handleNetworkChange(isOnline);
      if (isOnline) this.leaveReporter.deliverReports();
    });
    const participation = await this.storage.readParticipation(userId);
    if (participation) this.startClient(participation);
  }

  async deactivate(userId: string, reason: SignOutReason): Promise<void> {
    this.userId = null;
    this.removeNetworkListener?.();
    this.leaveReporter.setUser(null);
    useLiveDriveStore.setState({ termination: null });
    await this.leaveDrive();
    if (reason === 'accountDeleted') await this.storage.deleteLeaveReports(userId);
  }

  /** Returns null while the user is in no live drive. */
  getClient(): LiveDriveClient | null {
    return this.client;
  }

  /** Leaves any other drive. The server's answer arrives later, in the store. */
  async joinDrive(drive: LiveDrive, event: Event | null): Promise<void> {
    const { userId } = this;
    if (!userId) throw new Error('joinDrive was called without an active user');
    await this.leaveReporter.discardReport(userId, drive.id);
    if (this.client?.getParticipation().drive.id !== drive.id) await this.leaveDrive();
    if (this.client || this.userId !== userId) return;
    const participation = createParticipation(drive, userId, event && buildDrivePlan(event), Date.now());
    this.storage.saveParticipation(participation, null).catch(logError('save live drive'));
    this.startClient(participation);
  }

  async leaveDrive(): Promise<void> {
    this.client?.leaveDrive();
    await this.releaseClient('userLeft');
  }

  private startClient(participation: Participation): void {
    const { device, auth, api, locationStream } = this.core;
    const client = new LiveDriveClient(participation, {
      openSocket: () => device.openSocket(buildLiveSocketUrl(device.apiBaseUrl), auth.getToken() ?? ''),
      speak: (text) => device.speech.speak(text),
      onChange: (current, previous) => this.handleChange(current, previous),
      onPlanOutdated: () => void this.refreshPlan(client).catch(logError('refresh the drive plan')),
      // If the token was revoked, this request's 401 signs the user out. Any other result changes nothing.
      onHandshakeFailure: () => void Promise.allSettled([getCurrentUser(api)]),
      onTermination: (errorCode) => this.handleTermination(participation.drive.id, errorCode),
    });
    this.client = client;
    this.timer = setInterval(() => client.runDueWork(), TIMER_INTERVAL_MS);
    useLiveDriveStore.setState({ participation, termination: null });
    locationStream.synchronize().catch(logError('start location updates'));
    client.runDueWork();
  }

  private async releaseClient(reason: ReleaseReason): Promise<void> {
    if (!this.client) return;
    const { userId, drive, sharing, plan } = this.client.getParticipation();
    this.client = null;
    clearInterval(this.timer);
    useLiveDriveStore.setState({ participation: null });
    this.core.locationStream.synchronize().catch(logError('stop location updates'));
    const isStillDriving = reason === 'driveEnded' && sharing.status === 'sharing';
    if (!isStillDriving) this.stopPlanGuidance(plan).catch(logError('stop guidance'));

    const hasFinished = sharing.status === 'finished';
    await this.storage.deleteParticipation(
      userId,
      reason === 'userLeft' || hasFinished ? { liveDriveId: drive.id, hasFinished } : null,
    );
    this.leaveReporter.deliverReports();
    if (this.userId) invalidateResources(this.core.queryClient, ['liveDrives', 'groups', 'events']);
  }

  private handleChange(participation: Participation, previous: Participation): void {
    useLiveDriveStore.setState({ participation });
    this.storage.saveParticipation(participation, previous).catch(logError('save live drive'));
    this.updateGuidance(participation, previous).catch(logError('update guidance'));
  }

  /** Guidance starts with sharing, so that the way to the meeting point brings no off-route warning. */
  private async updateGuidance({ plan, sharing }: Participation, previous: Participation): Promise<void> {
    const hasChanged = sharing.status !== previous.sharing.status || plan?.routeVersion !== previous.plan?.routeVersion;
    if (!hasChanged || sharing.status !== 'sharing') return;
    if (plan?.route) await this.guidance.followRoute(plan.route);
    else await this.stopPlanGuidance(previous.plan);
  }

  /** Guidance along another route, which the driver started, continues. */
  private async stopPlanGuidance(plan: DrivePlan | null): Promise<void> {
    if (plan?.route && this.guidance.isFollowing(plan.route)) await this.guidance.stopGuidance();
  }

  private handleTermination(liveDriveId: string, errorCode: string): void {
    const message = `${describeErrorCode(errorCode)} Location sharing is off.`;
    useLiveDriveStore.setState({ termination: { liveDriveId, errorCode } });
    const hasEnded = errorCode === 'live_drive_ended';
    this.releaseClient(hasEnded ? 'driveEnded' : 'refused').catch(logError('end live drive'));
    this.core.device.speech.speak(message);
    (hasEnded ? showSuccessToast : showFailureToast)(message);
  }

  private async refreshPlan(client: LiveDriveClient): Promise<void> {
    const { eventId } = client.getParticipation().drive;
    if (eventId) client.replacePlan(buildDrivePlan(await this.eventSync.refreshEvent(eventId)));
  }
}

export function createLiveDriveService(
  core: CoreServices,
  recorder: RecorderService,
  guidance: GuidanceService,
  eventSync: EventSyncService,
): LiveDriveService {
  const service = new LiveDriveService(core, guidance, eventSync);
  recorder.addStopListener(() => service.leaveDrive());
  return service;
}
