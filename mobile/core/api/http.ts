import { SECOND } from '@yuzhny-stol/contract';
import axios from 'axios';
import { API_URL } from '@/constants/server';

export const http = axios.create({
  baseURL: API_URL,
  timeout: 15 * SECOND,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
  validateStatus: null,
});
