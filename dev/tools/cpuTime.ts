const RUN_COUNT = 7;

/** The median of several runs. CPU time, unlike elapsed time, does not count other processes. */
export function measureCpuMs(run: (runIndex: number) => unknown): number {
  const durationsMs = Array.from({ length: RUN_COUNT }, (_, runIndex) => {
    const start = process.cpuUsage();
    run(runIndex);
    const { user, system } = process.cpuUsage(start);
    return (user + system) / 1000;
  });
  return durationsMs.sort((first, second) => first - second)[Math.floor(RUN_COUNT / 2)];
}
