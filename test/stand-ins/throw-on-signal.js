// Preloaded into a server process. The error has the shape of a failed Drizzle query.
process.on('SIGUSR2', () => {
  throw new Error('Failed query, params: Private nickname', {
    cause: new Error('Rejected sam@example.com'),
  });
});
