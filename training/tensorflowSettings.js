// TensorFlow reads these once, when it loads, so this file is imported before it.
// It gets one thread, because workers side by side use the cores better, and because sums are then
// added in the same order whatever the number of cores.
process.env.TF_NUM_INTRAOP_THREADS = '1';
process.env.TF_ENABLE_ONEDNN_OPTS = '1';
