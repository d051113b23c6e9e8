export const quote = {
  delayed: 'Delayed 15 min',
  close: 'Close, {{date}}',
  asOf: 'As of {{time}}',
  volume: 'volume {{volume}}',
  relativeVolume: '{{multiple}} vol',
  riskMark: 'has risks to know',
  new: 'New',
};
