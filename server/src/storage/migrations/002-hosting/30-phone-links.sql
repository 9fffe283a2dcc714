-- The link in a device's QR code. It lives on the session, so it dies with the device that showed it.
alter table sessions add phone_link_hash text unique, add phone_link_expires_at timestamptz;
