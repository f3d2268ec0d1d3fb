/** Returns the scenario changes that make the solar wind constant. `changes` replace its default values. */
export function createSteadyWind(changes = {}) {
  return {getWind: () => ({speed: 612, density: 5, by: 0, bz: -12, ...changes})};
}
