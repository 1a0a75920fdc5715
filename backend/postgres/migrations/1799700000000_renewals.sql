-- A plan that was bought in a store renews there. The phone that bought it says so again at its next launch.
ALTER TABLE subscriptions ADD COLUMN renews boolean NOT NULL DEFAULT false;
