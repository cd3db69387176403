import { startVitest } from 'vitest/node';

// npm run simulate -- [seed] [steps]
const [seed = String(Date.now() % 1e9), steps = '100000'] = process.argv.slice(2);
if (!/^\d{1,9}$/.test(seed) || !/^[1-9]\d{0,8}$/.test(steps)) {
  console.error('Usage: npm run simulate -- [seed] [steps], both whole numbers');
  process.exit(2);
}
console.log(`Simulating ${steps} steps with seed ${seed}`);
await startVitest('test', ['src/simulation.test.ts'], {
  run: true,
  testTimeout: 0,
  env: { SIMULATION_SEED: seed, SIMULATION_STEPS: steps },
});
