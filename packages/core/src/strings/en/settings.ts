export default { title: 'Settings', defaults: 'Default print options', subscription: 'Subscription' };
