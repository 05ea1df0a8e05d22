// Without this, Google's client libraries probe the network for a Compute Engine metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
