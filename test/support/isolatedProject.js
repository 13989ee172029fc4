/**
 * Import this instead of admin.js to give a test file a Firestore and Auth project of its own.
 * No trigger fires there and no other file writes there, so a job sees only arranged data.
 */
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import './environment.js';

initializeApp({ projectId: `demo-${randomUUID().slice(0, 8)}` });

export const adminAuth = getAuth();
export const adminFirestore = getFirestore();

afterAll(() => adminFirestore.terminate());
