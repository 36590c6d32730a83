// Runs inside the phone's engine. `read` fails the run unless its text is on the screen.
import { passGate } from './passGate';
import { stored } from './phone/storage';

export async function play(phone) {
  const { launch, pause, tap, type, read } = phone;
  launch();
  await pause();

  await tap('Add child');
  await type('Name', 'Nimal');
  await tap('Save');

  await tap('New challenge');
  await type('Title', 'Term 1');
  await tap('Add Maths');
  await type('Max mark for Maths', '50');
  await tap('Add English');
  await type('Max mark for English', '100');
  await type('Goal Point', '150');
  await tap('Add reward');
  await type('Reward 1 title', 'Bicycle');
  await tap('Save');
  read('Locked');

  await tap('Enter marks');
  await type('Mark for Maths', '40');
  read('80 points');
  await type('Mark for English', '75');
  read(/Saving unlocks 1 reward/);
  await tap('Save');
  read('Unlocked');

  await tap('Show to child');
  read('You did it!');
  await passGate(phone);
  read('Open Nimal’s view');
  return stored;
}
