// For `findLast`, which Hermes has. The linter bans this library's other methods, which it lacks.
/// <reference lib="es2023.array" />
