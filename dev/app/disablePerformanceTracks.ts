// Where console.timeStamp exists, React's development build logs a deep diff of every changed prop.
// With a profile of 1,900 registers, one render then takes many seconds. This must run before React loads.
Object.assign(console, { timeStamp: undefined });
