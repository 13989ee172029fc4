import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './environment.js';

initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth();
export const adminFirestore = getFirestore();

// Jest has a global afterAll; Playwright ends its worker processes instead.
globalThis.afterAll?.(() => adminFirestore.terminate());
