import {nanoid} from '@reduxjs/toolkit';
import axios from 'axios';
import {setOnline} from './connection';

const TIMEOUT_MS = 15_000;
export const OFFLINE_MESSAGE = "You're offline";

/** `code` is the server's, or `offline` or `timeout`. The message can be shown. */
export class ApiError extends Error {
  constructor({message, ...details}) {
    super(message);
    Object.assign(this, details);
  }

  /** The server said no, so asking again would not help. */
  get isRefusal() {
    return this.status < 500;
  }
}

let access;

export function configureApi({serverUrl, token, onUnauthorized}) {
  access = {serverUrl, token, onUnauthorized};
}

function explain({response, code}) {
  if (response?.data?.error?.message)
    return new ApiError({...response.data.error, status: response.status});
  if (code === 'ETIMEDOUT')
    return new ApiError({
      code: 'timeout',
      message: 'The server took too long to answer.',
    });
  setOnline(false);
  return new ApiError({code: 'offline', message: OFFLINE_MESSAGE});
}

async function request(config) {
  const {serverUrl, token, onUnauthorized} = access;
  try {
    const response = await axios({
      ...config,
      baseURL: `${serverUrl}/api`,
      timeout: TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...config.headers,
      },
    });
    setOnline(true);
    return response.data;
  } catch (failure) {
    const error = explain(failure);
    if (error.status === 401 && token && token === access.token)
      onUnauthorized();
    throw error;
  }
}

// A request whose outcome is unknown keeps its key, so its retry creates nothing twice.
const unsettledKeys = new Map();

async function post(url, data = {}, {idempotencyKey} = {}) {
  const attempt = JSON.stringify([url, data]);
  const key = idempotencyKey ?? unsettledKeys.get(attempt) ?? nanoid();
  unsettledKeys.set(attempt, key);
  try {
    const result = await request({
      method: 'POST',
      url,
      data,
      headers: {'Idempotency-Key': key},
    });
    unsettledKeys.delete(attempt);
    return result;
  } catch (error) {
    if (error.isRefusal) unsettledKeys.delete(attempt);
    throw error;
  }
}

export const api = {
  get: (url, params) => request({method: 'GET', url, params}),
  post,
  put: (url, data = {}, headers) =>
    request({method: 'PUT', url, data, headers}),
  patch: (url, data) => request({method: 'PATCH', url, data}),
  delete: (url, params) => request({method: 'DELETE', url, params}),
};
