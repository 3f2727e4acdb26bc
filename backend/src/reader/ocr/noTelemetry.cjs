// onnxruntime reports to Microsoft unless these are in the process's real environment when it loads. A worker has only
// a copy of that, so this file is loaded on the main thread.
process.env.ORT_DISABLE_TELEMETRY = '1'
// That switch does not cover Windows' own telemetry service. With this one, the library never registers with it.
process.env.ORT_RUNNING_UNIT_TESTS = '1'
