// Loaded ahead of a command by `node --import`, to print what the whole process used as it ends.
process.on('exit', () => console.log(JSON.stringify(process.resourceUsage())));
