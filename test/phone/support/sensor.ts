/** The phone's fingerprint reader, and whoever is holding the phone. */
export const sensor = {
  /** Changes when a finger is added or removed. It is 0 with none enrolled. */
  enrolment: 0,
  recognises: true,
  prompts: [] as string[],
  prompt(title: string) {
    sensor.prompts.push(title);
    return sensor.recognises;
  },
  reset: () => Object.assign(sensor, { enrolment: 0, recognises: true, prompts: [] }),
};
