import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { isLongEnough } from '@/formats/backup/limits';

export async function askPassword(): Promise<string> {
  return process.env.VAULT_PASSWORD ?? (await askHidden('Password'))[0] ?? '';
}

export async function askNewPassword(): Promise<string> {
  const given = process.env.VAULT_PASSWORD;
  const [password = '', repeated] =
    given === undefined ? await askHidden('Password', 'Repeat password') : [given, given];
  if (!isLongEnough(password)) throw new Error('The password needs at least 8 characters.');
  if (password !== repeated) throw new Error("The passwords don't match.");
  return password;
}

async function askHidden(...labels: string[]): Promise<string[]> {
  if (!process.stdin.isTTY) {
    throw new Error('There is no terminal to ask for the password in. Set VAULT_PASSWORD.');
  }
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  const prompt = createInterface({
    input: process.stdin,
    output: nowhere,
    terminal: true,
    historySize: 0,
  });
  const lines = prompt[Symbol.asyncIterator]();
  const answers: string[] = [];
  try {
    for (const label of labels) {
      process.stderr.write(`${label}: `);
      const line = await lines.next();
      process.stderr.write('\n');
      if (line.done) throw new Error('Cancelled.');
      answers.push(line.value);
    }
    return answers;
  } finally {
    prompt.close();
  }
}
