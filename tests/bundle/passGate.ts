/** Leaves Child View by answering the grown-up question. */
export async function passGate({ tap, type, read }) {
  await tap('Exit');
  const [a, b] = (await read(/^\d+ × \d+$/)).split(' × ');
  await type('Answer', String(a * b));
  await tap('Check');
}
