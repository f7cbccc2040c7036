import {fileURLToPath} from 'node:url';
import dotenv from 'dotenv';
import {StartupError} from './platform/errors.js';

const ADDRESSES = {
  DATABASE_URL: {
    schemes: /^postgres(ql)?:/,
    example: 'postgres://user:password@host/tablemoot',
  },
  PUBLIC_URL: {schemes: /^https?:/, example: 'https://tablemoot.example'},
  SMTP_URL: {
    schemes: /^smtps?:/,
    example: 'smtps://user:password@mail.example',
  },
  BGG_BASE_URL: {schemes: /^https?:/, example: 'https://boardgamegeek.com'},
  SCRYFALL_BASE_URL: {schemes: /^https?:/, example: 'https://api.scryfall.com'},
};

const NUMBERS = [
  'DATABASE_POOL_SIZE',
  'BGG_GAP_MS',
  'BGG_TIMEOUT_MS',
  'SCRYFALL_GAP_MS',
  'SCRYFALL_TIMEOUT_MS',
];

/** The environment over the repository's `.env`, without blank values. */
export function readEnvironment() {
  dotenv.config({
    path: fileURLToPath(new URL('../../.env', import.meta.url)),
    quiet: true,
  });
  return Object.fromEntries(
    Object.entries(process.env)
      .map(([name, value]) => [name, value.trim()])
      .filter(([, value]) => value),
  );
}

function findProblems(env, required) {
  const problems = Object.entries(ADDRESSES).flatMap(
    ([name, {schemes, example}]) => {
      if (!env[name])
        return required.includes(name)
          ? `${name} is missing (like ${example})`
          : [];
      return URL.canParse(env[name]) && schemes.test(env[name])
        ? []
        : `${name} must look like ${example}`;
    },
  );
  if (env.PORT && !(/^\d+$/.test(env.PORT) && env.PORT < 65536)) {
    problems.push('PORT must be a number up to 65535');
  }
  for (const name of NUMBERS) {
    if (!/^\d*$/.test(env[name] ?? ''))
      problems.push(`${name} must be a whole number`);
  }
  return problems;
}

const listOf = value => value?.split(/\s*,\s*/) ?? [];

export function readSettings(env, required = []) {
  const problems = findProblems(env, required);
  if (problems.length > 0) {
    throw new StartupError(
      ['Tablemoot cannot start:', ...problems].join('\n  '),
    );
  }
  const publicUrl = env.PUBLIC_URL?.replace(/\/+$/, '');
  return {
    databaseUrl: env.DATABASE_URL,
    poolSize: Number(env.DATABASE_POOL_SIZE ?? 10),
    host: env.HOST ?? '0.0.0.0',
    port: Number(env.PORT ?? 3000),
    publicUrl,
    trustProxy: env.TRUST_PROXY ?? false,
    logLevel: env.LOG_LEVEL ?? 'info',
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ??
      (publicUrl && `Tablemoot <no-reply@${new URL(publicUrl).hostname}>`),
    supportEmail: env.SUPPORT_EMAIL,
    bgg: {
      baseUrl: env.BGG_BASE_URL ?? ADDRESSES.BGG_BASE_URL.example,
      token: env.BGG_TOKEN,
      gapMs: Number(env.BGG_GAP_MS ?? 1000),
      timeoutMs: Number(env.BGG_TIMEOUT_MS ?? 12_000),
    },
    scryfall: {
      baseUrl: env.SCRYFALL_BASE_URL ?? ADDRESSES.SCRYFALL_BASE_URL.example,
      gapMs: Number(env.SCRYFALL_GAP_MS ?? 550),
      timeoutMs: Number(env.SCRYFALL_TIMEOUT_MS ?? 12_000),
    },
    appId: 'app.tablemoot',
    apple: {
      teamId: env.APPLE_TEAM_ID,
      rootCertificateFile: env.APPLE_ROOT_CERTIFICATE_FILE,
      environment: env.APPLE_ENVIRONMENT ?? 'Production',
    },
    google: {
      certificateFingerprints: listOf(env.ANDROID_CERTIFICATE_FINGERPRINTS),
      serviceAccountFile: env.GOOGLE_SERVICE_ACCOUNT_FILE,
    },
  };
}
