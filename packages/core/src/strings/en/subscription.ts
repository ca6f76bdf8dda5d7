export default {
  title: 'Print and scan',
  pitch: 'Printing and scanning need a subscription. Importing, converting and sharing stay free.',
  testStore: 'This is the test store. Nothing is charged.',
  yearly: '{{price}} a year',
  monthly: '{{price}} a month',
  subscribe: 'Subscribe',
  restore: 'Restore',
  active: 'Subscribed',
  inactive: 'Not subscribed',
  outcomes: {
    purchased: 'Your purchase could not be confirmed yet. Tap Restore in a moment.',
    cancelled: 'The purchase was cancelled.',
    refused: 'The store refused the purchase.',
    pending: 'The purchase is waiting for approval.',
    nothing: 'No active subscription was found.',
  },
};
