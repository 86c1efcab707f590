// Left to itself, the React Compiler skips a function that it can't compile, and says nothing.
module.exports = { presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]] }
