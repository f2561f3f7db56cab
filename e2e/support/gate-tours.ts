import {
  answerDeclaration,
  answerFatigue,
  assess,
  declare,
  enterNumber,
  heading,
  openTab,
  qrCode,
  tap,
} from './steps';
import { signIn, type Tour } from './tour';

export const gateTours: Record<string, Tour> = {
  async worker(page, stop) {
    await signIn(page, 'wendy', stop);
    await stop('home-due');
    await tap(page, /^Pre-access/);
    await stop('declaration-form');
    await answerDeclaration(page);
    await stop('declaration-summary');
    await tap(page, 'Submit');
    await heading(page, 'Cleared').waitFor();
    await stop('cleared');
    await page.getByRole('switch', { name: 'Remind me to declare' }).click();
    await page.mouse.wheel(0, 2000);
    await stop('recent-days');
    await tap(page, 'Back');
    await stop('home');
    await tap(page, /^Fatigue/);
    await page.getByTestId('score-point').nth(19).click();
    await stop('fatigue');
    await tap(page, 'Start assessment');
    await stop('fatigue-question');
    await answerFatigue(page, [3, 3, 3, 3, 2]);
    await stop('fatigue-review');
    await tap(page, 'See my result');
    await stop('fatigue-high');
    await tap(page, 'Done');
    await tap(page, 'Back');
    await stop('home-fatigue');
    await tap(page, 'Activity');
    await stop('activity');
    await tap(page, /^Type: /);
    await stop('picker');
    await tap(page, 'Close');
    await openTab(page, 'Credential');
    await qrCode(page).waitFor();
    await stop('credential');
    await openTab(page, 'Profile');
    await stop('profile');
  },

  async unwellWorker(page, stop) {
    await signIn(page, 'tomas');
    await tap(page, /^Pre-access/);
    await answerDeclaration(page, /fever|chest/);
    await tap(page, 'Submit');
    await heading(page, 'Referred').waitFor();
    await stop('referred');
  },

  async workerWithoutSignal(page, stop) {
    const stored = page.waitForResponse(/offline-batch/);
    await signIn(page, 'priya');
    await stored;
    await page.waitForTimeout(1000);
    await page.context().setOffline(true);
    await declare(page);
    await stop('declaration-unsent');
    await tap(page, 'Show my credential');
    await stop('credential-offline');
    await openTab(page, 'Home');
    await tap(page, 'Back');
    await assess(page, [4, 4, 3, 3, 2]);
    await stop('fatigue-unsent');
    await tap(page, 'Done');
    await stop('fatigue-offline');
    await tap(page, 'Back');
    await stop('home-offline');
    await tap(page, /waiting to be sent/);
    await stop('outbox');
  },

  async guard(page, stop) {
    await signIn(page, 'gabriel');
    await enterNumber(page, '00417');
    await stop('verdict-allowed');
    await tap(page, 'Entry');
    await enterNumber(page, '00422');
    await stop('verdict-denied');
    await tap(page, 'Exit');
    await stop('scan');
  },

  async admin(page, stop) {
    await signIn(page, 'amira');
    await stop('notice-banner');
    await tap(page, 'Dismiss');
    await tap(page, /^Notices/);
    await stop('notices');
    await tap(page, 'Back');
    await openTab(page, 'Admin');
    await stop('admin');
    await tap(page, 'Follow-ups');
    await stop('follow-ups');
    await tap(page, /^Wendy/);
    await stop('follow-up');
    await tap(page, 'Acknowledge');
    await tap(page, 'Show answers');
    await stop('follow-up-acknowledged');
    for (const screen of [
      'Fatigue overview',
      'Today’s board',
      'Access log',
      'Who is inside',
      'Settings',
      'Audit log',
    ]) {
      await openTab(page, 'Admin');
      await tap(page, screen);
      await stop(screen.toLowerCase().replace(/\W+/g, '-'));
    }
  },
};
