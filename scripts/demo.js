// `npm start` with a made-up circle of friends. It never touches real data and never sends mail.
for (const name of ['DATABASE_URL', 'SMTP_URL', 'NODE_ENV']) delete process.env[name];
process.env.DATA_DIR = 'data-demo';
process.argv.splice(2, 0, 'demo');

await import('./start.js');
export {};
