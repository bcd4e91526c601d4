import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { execaNode } from 'execa';

describe("the server's log at its most detailed level", () => {
  let logText;
  let secrets;
  before(async () => {
    const { all, ipcOutput } = await execaNode(new URL('logged-session.js', import.meta.url), {
      all: true,
    });
    // These numbers could contain a six-digit code or a coordinate by chance.
    logText = all.replace(/"(time|pid|responseTime)":[\d.]+|[\d.]+ms/g, '');
    [secrets] = ipcOutput;
  });

  it('records requests and failures', () => {
    assert.match(logText, /"route":"\/cycle-days\/:date"/);
    assert.match(logText, /Request failed/);
  });

  it('holds no code, token, address or typed text', () => {
    assert.deepEqual(
      secrets.filter((secret) => logText.includes(secret)),
      [],
    );
  });

  it('holds no position', () => {
    assert.doesNotMatch(logText, /45\.0[13]|"lat"/);
  });

  it('holds no cycle data', () => {
    assert.doesNotMatch(logText, /2027-03-(0[123]|29)|heavy|cramps/);
  });
});
