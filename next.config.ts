import type { NextConfig } from 'next';

const SECURITY_HEADERS = [
  { key: 'Strict-Transport-Security', value: 'max-age=63072000; includeSubDomains' },
  {
    key: 'Content-Security-Policy',
    value: "frame-ancestors 'none'; base-uri 'none'; object-src 'none'; form-action 'self'",
  },
  { key: 'X-Content-Type-Options', value: 'nosniff' },
  { key: 'Referrer-Policy', value: 'no-referrer' },
];

const nextConfig: NextConfig = {
  agentRules: false,
  poweredByHeader: false,
  // The server entry logs requests itself.
  logging: { incomingRequests: false },
  transpilePackages: ['@treadlight/domain'],
  // The server entry creates the database client, so routes must use the same copy of Drizzle.
  serverExternalPackages: ['drizzle-orm', 'rate-limiter-flexible'],
  // `npm test` type-checks; a production build must not need development dependencies.
  typescript: { ignoreBuildErrors: true },
  headers: () => [{ source: '/:path*', headers: SECURITY_HEADERS }],
};

export default nextConfig;
